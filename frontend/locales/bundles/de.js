export { default as catalogue } from '#domain/locales/catalogues/de.json';
export { default as displayNames } from '../display-names/de.json';
