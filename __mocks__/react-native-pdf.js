module.exports = 'Pdf';
