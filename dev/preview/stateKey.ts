/** The localStorage key of the preview's state. End-to-end tests write it before the page loads. */
export const PREVIEW_STATE_KEY = 'shoalbook-preview';
