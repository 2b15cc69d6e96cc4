export { default as account } from './account.json';
export { default as billing } from './billing.json';
export { default as common } from './common.json';
export { default as documents } from './documents.json';
export { default as khata } from './khata.json';
