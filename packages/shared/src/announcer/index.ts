export * from './announcer';
export type { Call, RiderCall, Scene, TurnCall } from './calls';
