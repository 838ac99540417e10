// A view that keeps its props, so that a test can turn the wheel.
module.exports = 'DateTimePicker';
