export default {
  FILE_TOO_LARGE: 413,
};
