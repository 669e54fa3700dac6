export * from './apiAccounts';
export * from './apiErrors';
export * from './apiSync';
export * from './limits';
export * from './records';
export * from './target';
