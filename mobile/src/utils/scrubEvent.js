const KEPT_FIELDS = ['event_id', 'timestamp', 'platform', 'level', 'release', 'dist', 'environment', 'sdk'];
const KEPT_TAGS = ['method', 'route', 'status', 'code'];
const KEPT_FRAME_FIELDS = ['function', 'lineno', 'colno', 'in_app'];

const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source?.[key]]));

// A web page's own address can be a frame's file name, token and all.
const fileName = (address) => address?.split(/[?#]/)[0].split('/').pop();

const scrubException = ({ type, stacktrace, mechanism }) => ({
  type,
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace && {
    frames: stacktrace.frames?.map((frame) => ({
      ...pick(frame, KEPT_FRAME_FIELDS),
      filename: `app:///${fileName(frame.filename)}`,
    })),
  },
});

/** Rebuilds a crash report from known fields. An error's message is left out: it can quote what was typed. */
export const scrubEvent = (event) => ({
  ...pick(event, [...KEPT_FIELDS, 'fingerprint']),
  message: event.tags?.route && 'Request failed',
  tags: pick(event.tags, KEPT_TAGS),
  contexts: { os: pick(event.contexts?.os, ['name', 'version']) },
  exception: event.exception && { values: event.exception.values.map(scrubException) },
});
