export * from './accounts.ts';
export * from './flights.ts';
export * from './history.ts';
export * from './housing.ts';
export * from './notifications.ts';
export * from './pilgrims.ts';
export * from './sync.ts';
