module.exports = {
  printWidth: 90,
  tabWidth: 2,
  singleQuote: true,
  semi: true,
  trailingComma: 'es5',
};
