import { text } from '#domain/schemas/common.js';
import { yup } from '#domain/validation.js';
import { Refusal } from '#core/errors.js';

export default [
  {
    event: 'auth:renew',
    body: yup.object({ token: text(2000).required() }),
    transaction: false,
    async run({ runtime, keeper }, { token }, socket) {
      const identity = await runtime.accessTokens.identify(token);
      if (identity.userId !== socket.data.caller.identity.userId) throw new Refusal('NOT_SIGNED_IN');
      await keeper.renew(socket, identity);
    },
  },
];
