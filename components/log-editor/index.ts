export * from './LogEditorScreen';
export * from './SpeciesPickerScreen';
export * from './SpotPickerScreen';
