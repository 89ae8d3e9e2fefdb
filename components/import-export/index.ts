export * from './ExportOffer';
export * from './ImportExportScreen';
