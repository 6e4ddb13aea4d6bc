export const TOKENS_STORAGE_KEY = 'siltline.tokens';
export const USER_ID_STORAGE_KEY = 'siltline.userId';
