export default {
  POLL_CLOSED: 409,
  POLL_HAS_VOTES: 409,
  NOT_A_POLL: 409,
};
