export type * from '../services/api/generated/types.gen';
