import { Duplex } from 'node:stream';
import { joinChunks } from './bytes.js';

const TERMINATE = 'X'.charCodeAt(0);
let lastId = 0;

/** What pg.Client takes for a net.Socket. All that is written in one tick reaches the engine as one message. */
export class EngineSocket extends Duplex {
  id = ++lastId;
  #engine;
  #connected = false;
  #unsent = [];

  constructor(engine) {
    super();
    this.#engine = engine;
  }

  connect() {
    this.#engine.attach(this).catch((error) => this.destroy(error));
  }

  acknowledge(id) {
    if (id !== this.id) return;
    this.#connected = true;
    this.emit('connect');
  }

  receive(bytes) {
    // Replies that arrive before the acknowledgement were meant for the connection before this one.
    if (this.#connected) this.push(Buffer.from(bytes));
  }

  _write(chunk, _encoding, done) {
    if (chunk[0] !== TERMINATE && this.#unsent.push(chunk) === 1) process.nextTick(() => this.#flush());
    done();
  }

  #flush() {
    if (!this.destroyed) this.#engine.send(joinChunks(this.#unsent.splice(0)));
  }

  _final(done) {
    done();
    this.destroy();
  }

  _read() {}
  setNoDelay() {}
  setKeepAlive() {}
  ref() {}
  unref() {}
}
