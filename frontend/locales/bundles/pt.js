export { default as catalogue } from '#domain/locales/catalogues/pt.json';
export { default as displayNames } from '../display-names/pt.json';
