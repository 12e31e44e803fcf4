interface MetroMessage {
  type: string;
  body?: {isInitialUpdate?: boolean; modified?: unknown[]};
}

/** Reloads the page when Metro reports that a file in this bundle changed. */
export function reloadOnEdit(): void {
  const bundleUrl = document.querySelector('script')?.src;
  const socket = new WebSocket(`ws://${location.host}/hot`);

  socket.addEventListener('open', () => {
    socket.send(
      JSON.stringify({type: 'register-entrypoints', entryPoints: [bundleUrl]}),
    );
  });

  socket.addEventListener('message', (event: MessageEvent<string>) => {
    const {type, body} = JSON.parse(event.data) as MetroMessage;
    if (type === 'update' && !body?.isInitialUpdate && body?.modified?.length) {
      location.reload();
    }
  });
}
