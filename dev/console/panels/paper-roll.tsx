import type { ReactElement } from 'react';
import type { ConsolePanel } from '@/dev/console/panel';
import type { PrinterSimulator } from '@/dev/simulators/printer';
import type { PrinterEvent, Printout } from '@/dev/simulators/printer/printout';
import { renderPrintoutSvg } from '@/dev/simulators/printer/printout-svg';

const MAX_EVENT_COUNT = 30;

const svgByPrintout = new WeakMap<Printout, string>();

function getPrintoutSvg(printout: Printout): string {
  const svg = svgByPrintout.get(printout) ?? renderPrintoutSvg(printout);
  svgByPrintout.set(printout, svg);
  return svg;
}

function PrinterOutput({ event }: { event: PrinterEvent }): ReactElement {
  if (event.type === 'printout') {
    return (
      <article className="paper" dangerouslySetInnerHTML={{ __html: getPrintoutSvg(event) }} />
    );
  }
  const time = new Date(event.receivedAt).toLocaleTimeString('en-GB');
  return <p className="drawer-pulse">Cash drawer opened at {time}</p>;
}

/** What the printer simulator decoded, with the newest output nearest to the printer's slot. */
export function createPaperRollPanel(printer: PrinterSimulator): ConsolePanel {
  return {
    id: 'paper-roll',
    title: 'Printer',
    column: 'output',
    actions: { clear: () => printer.clear() },
    render() {
      const events = printer.getEvents().slice(-MAX_EVENT_COUNT).reverse();
      return (
        <>
          <form className="printer" data-action="clear">
            <span className="printer-status" data-has-fault={printer.getFault() !== null}>
              {printer.host}:{printer.port}
            </span>
            <button>Tear off</button>
          </form>
          <div className="roll">
            {events.map((event, index) => (
              <PrinterOutput key={index} event={event} />
            ))}
            {events.length === 0 && <p className="empty">Tickets and receipts come out here.</p>}
          </div>
        </>
      );
    },
  };
}
