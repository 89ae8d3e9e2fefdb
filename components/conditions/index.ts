export * from './ConditionsSection';
export { getScoreColor } from './score-colors';
export * from './ScoreBadge';
export * from './SourceCredit';
export * from './use-conditions-refresh';
export * from './use-conditions-text';
export * from './use-spot-conditions';
export * from './WarningIcon';
export * from './WeekOutlook';
