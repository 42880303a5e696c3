import { IconTile } from "@/components/ui/icon";
import type { ShadeEntry } from "@/preview/shade";
import { simulator } from "@/preview/simulator";

/** One notification, drawn roughly as Android draws it. */
export function NotificationCard({ entry: { id, title, body, priority, actions } }: { entry: ShadeEntry }) {
  const high = priority === "high";
  return (
    <div className="rounded-2xl border border-line bg-surface">
      <button
        type="button"
        aria-label={`Notification: ${title}, ${body}`}
        onClick={() => simulator.press(id)}
        className="flex w-full items-center gap-3 p-3 text-left"
      >
        <IconTile name={high ? "notifications-active" : "notifications"} tone={high ? "primary" : "slate"} round />
        <span className="min-w-0 flex-1">
          <span className="block truncate text-[14px] font-semibold">{title}</span>
          <span className="line-clamp-2 text-[13px] text-muted">{body}</span>
        </span>
      </button>
      {actions.length > 0 && (
        <div className="-mt-2 flex flex-wrap pb-1 pl-12">
          {actions.map((action) => (
            <button
              key={action}
              type="button"
              aria-label={`Notification button: ${action}`}
              onClick={() => simulator.press(id, action)}
              className="min-h-10 rounded-lg px-3 text-[13px] font-semibold text-primary-ink hover:bg-primary/10"
            >
              {action}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
