export { default as catalogue } from '#domain/locales/catalogues/es.json';
export { default as displayNames } from '../display-names/es.json';
