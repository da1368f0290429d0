export * from './contracts';
export * from './links';
export * from './reminders';
