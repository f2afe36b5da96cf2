export * from './api-client';
export * from './api-error';
export {requestCodeBody, verifyCodeBody} from './generated/schemas';
