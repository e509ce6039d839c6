export type EventProps = Record<string, string | number | boolean>;
export type Sender = (name: string, props: EventProps) => void | Promise<void>;
export type Track = (name: string, props: EventProps) => void;

/** The release sends nothing, to anyone. */
export const releaseSender: Sender = () => undefined;

export function createTracker(isEnabled: () => boolean, send: Sender): Track {
  return (name, props) => {
    if (isEnabled()) new Promise<void>((resolve) => resolve(send(name, props))).catch(() => undefined);
  };
}
