export interface Ports {
  api: number;
  preview: number;
  llm: number;
  hub: number;
  smtp: number;
  inbox: number;
}

export const PREVIEW_PORT_OFFSET = 1;

export function getPorts(apiPort: number): Ports {
  return {
    api: apiPort,
    preview: apiPort + PREVIEW_PORT_OFFSET,
    llm: apiPort + 2,
    hub: apiPort + 3,
    smtp: apiPort + 4,
    inbox: apiPort + 5,
  };
}
