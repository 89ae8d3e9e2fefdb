export * from './BlockedAuthorsScreen';
export * from './RatingLabel';
export * from './ReviewEditorScreen';
export * from './ReviewsScreen';
export * from './ReviewsSection';
