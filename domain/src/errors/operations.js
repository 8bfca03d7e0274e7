export default {
  SERVICE_UNAVAILABLE: 503,
};
