export default {
  MESSAGE_DELETED: 409,
};
