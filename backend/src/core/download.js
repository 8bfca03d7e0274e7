/** A route's result that is sent as a file. `body` is a Buffer or a stream. */
export class Download {
  constructor({ name, mime, body, sizeBytes, inline = false }) {
    Object.assign(this, { name, mime, body, sizeBytes, inline });
  }
}
