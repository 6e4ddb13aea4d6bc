import type { Geometry } from '@siltline/domain/geometry';
import { createDrawing, reduceDrawing } from '@siltline/domain/map';
import type { Project } from '@siltline/domain/schemas';
import { useReducer } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalSheet } from '../../components';
import { GeometryEditor } from './GeometryEditor';

interface LocationSheetProps {
  title: string;
  value: Geometry | null;
  project: Project | null;
  allowsPolygon: boolean;
  onChange: (geometry: Geometry | null) => void;
  onClose: () => void;
}

/** The map editor for a form's field. The form saves the result. */
export function LocationSheet({
  title,
  value,
  project,
  allowsPolygon,
  onChange,
  onClose,
}: LocationSheetProps): ReactElement {
  const [drawing, dispatch] = useReducer(reduceDrawing, value, (geometry) =>
    createDrawing(geometry, 'point'),
  );
  const hasChanges = drawing.history.length > 0;

  function applyGeometry(geometry: Geometry | null): void {
    if (hasChanges) onChange(geometry);
    onClose();
  }

  return (
    <ModalSheet title={title} hasUnsavedInput={hasChanges} onClose={onClose}>
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <GeometryEditor
          drawing={drawing}
          dispatch={dispatch}
          project={project}
          canChangeMode={allowsPolygon}
          saveLabel="Done"
          onSave={applyGeometry}
        />
      </GestureHandlerRootView>
    </ModalSheet>
  );
}
