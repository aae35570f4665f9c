// Hermes decodes only UTF-8, so a phone reads Shift_JIS and UTF-16 through this polyfill.
export { TextDecoder as LegacyDecoder } from 'text-encoding';
