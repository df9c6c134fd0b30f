export { default as catalogue } from '#domain/locales/catalogues/fr.json';
export { default as displayNames } from '../display-names/fr.json';
