export * from './bearing';
export * from './climb';
export * from './distance';
export * from './lines';
export * from './speed';
