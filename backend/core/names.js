export const camelCase = (name) => name.replace(/_([a-z\d])/g, (_, letter) => letter.toUpperCase());
