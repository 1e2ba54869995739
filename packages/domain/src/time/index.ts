export * from './durations';
export * from './formatTime';
export * from './localTime';
