module.exports = { open: jest.fn(async () => ({ success: true })) };
