export * from './activity-feed';
export * from './finance';
export * from './setup-steps';
export * from './submittals';
