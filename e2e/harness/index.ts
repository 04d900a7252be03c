export { expect } from '@playwright/test';
export * from './accounts';
export * from './drive';
export * from './families';
export * from './fixtures';
export * from './gestures';
export * from './invitations';
export * from './phone';
export * from './screenshot';
