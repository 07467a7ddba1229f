export const RELAY_PATH = '/relay';

/** The relay's only text message. All later messages are binary and carry the stream's bytes. */
export const RELAY_CONNECTED_MESSAGE = 'connected';
