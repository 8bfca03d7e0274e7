export default {
  FORM_NOT_OPEN: 409,
  FORM_IN_USE: 409,
};
