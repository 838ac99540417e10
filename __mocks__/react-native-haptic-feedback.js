module.exports = { trigger: jest.fn() };
