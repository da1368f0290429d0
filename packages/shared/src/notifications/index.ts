export * from './contracts';
export * from './reminders';
