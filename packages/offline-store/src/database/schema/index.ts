export * from './balances';
export * from './cash';
export * from './device';
export * from './fuel';
export * from './organisation';
export * from './reports';
export * from './sales';
export * from './stock';
