export { default as catalogue } from '#domain/locales/catalogues/it.json';
export { default as displayNames } from '../display-names/it.json';
