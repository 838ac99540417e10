module.exports = { getCountry: jest.fn(() => 'GB') };
