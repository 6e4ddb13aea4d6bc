import { DRAWING_MODE_OPTIONS } from '@siltline/domain/map';
import type { DrawingMode } from '@siltline/domain/map';
import type { ReactElement } from 'react';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { Button } from '../../components';
import type { DrawingProps } from './DrawingLayers';

const INSTRUCTIONS: Record<DrawingMode, string> = {
  point: 'Click the map to place the pin. Drag it to adjust.',
  area: 'Click the map to add a vertex. Drag one to move it, or click it to select it.',
};

interface DrawingToolbarProps extends DrawingProps {
  headline: string;
  canChangeMode: boolean;
}

export function DrawingToolbar({
  drawing: { shape, history, selectedVertex },
  dispatch,
  headline,
  canChangeMode,
}: DrawingToolbarProps): ReactElement {
  return (
    <div className="mb-3 flex flex-wrap items-center gap-2">
      <div className="mr-auto">
        <p role="status" className="text-heading tabular-nums">
          {headline}
        </p>
        <p className="text-caption text-secondary">{INSTRUCTIONS[shape.mode]}</p>
      </div>
      {canChangeMode && (
        <div role="radiogroup" aria-label="Shape" className="mr-3 flex gap-4">
          {DRAWING_MODE_OPTIONS.map(({ value: mode, label }) => (
            <label key={mode} className="flex cursor-pointer items-center gap-1.5 font-medium">
              <input
                type="radio"
                name="drawingMode"
                className="size-4 accent-primary"
                checked={mode === shape.mode}
                onChange={() => dispatch({ type: 'clear', mode })}
              />
              {label}
            </label>
          ))}
        </div>
      )}
      {shape.mode === 'area' && (
        <Button
          size="small"
          disabled={!selectedVertex}
          onClick={() => dispatch({ type: 'removeSelected' })}
        >
          Remove vertex
        </Button>
      )}
      <Button
        size="small"
        disabled={shape.polygons.length === 0}
        onClick={() => dispatch({ type: 'clear', mode: shape.mode })}
      >
        Clear
      </Button>
      <Button
        size="small"
        icon={IoArrowUndoOutline}
        disabled={history.length === 0}
        onClick={() => dispatch({ type: 'undo' })}
      >
        Undo
      </Button>
    </div>
  );
}
