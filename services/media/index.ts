export * from './local-files';
export * from './media-draft';
export type * from './media-services';
export * from './upload-status';
export * from './uploader';
