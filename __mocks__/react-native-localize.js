module.exports = {
  getCountry: jest.fn(() => 'GB'),
  getTimeZone: jest.fn(() => 'Europe/London'),
};
