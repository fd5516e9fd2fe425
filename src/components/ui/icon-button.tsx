import type { ReactElement } from "react";
import type { Tone } from "./app-text";
import { Icon, type IconId } from "./icon";
import { Tappable, type Action } from "./tappable";

interface Props extends Action {
  icon: IconId;
  tone?: Tone;
  testID?: string;
}

/** The label is for screen readers. */
export function IconButton({ icon, label, tone, ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} className="h-12 w-12 items-center justify-center rounded-full">
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
