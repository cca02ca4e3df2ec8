import {useEffect, useRef, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

interface SystemDialogContent {
  title: string;
  buttonLabels: string[];
  children: ReactNode;
}

interface SystemDialogProps extends SystemDialogContent {
  /** `buttonLabel` is empty when the dialog was dismissed with the back button. */
  onClose: (buttonLabel: string) => void;
}

/** Stands in for a screen of the operating system or of another app. */
export function SystemDialog({
  title,
  buttonLabels,
  children,
  onClose,
}: SystemDialogProps): React.JSX.Element {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="system-dialog"
      aria-label={title}
      onClose={event => onClose(event.currentTarget.returnValue)}>
      <form method="dialog">
        <h2>{title}</h2>
        {children}
        <footer>
          {buttonLabels.map((label, index) => (
            <button key={label} value={label} formNoValidate={index < buttonLabels.length - 1}>
              {label}
            </button>
          ))}
        </footer>
      </form>
    </dialog>
  );
}

/** Resolves to the label of the pressed button. */
export async function showSystemDialog(content: SystemDialogContent): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const buttonLabel = await new Promise<string>(resolve =>
    root.render(<SystemDialog {...content} onClose={resolve} />),
  );
  root.unmount();
  container.remove();
  return buttonLabel;
}
