import type {LatLng} from '@tramo/domain';
import {useState} from 'react';
import {formatVertices, insertVertex, parseVertices} from './polygonVertices';

export interface PolygonEditorState {
  vertices: LatLng[];
  selectedIndex: number | null;
  canUndo: boolean;
  toggleSelection: (index: number) => void;
  addVertex: (point: LatLng) => void;
  moveVertex: (index: number, point: LatLng) => void;
  removeSelectedVertex: () => void;
  clearVertices: () => void;
  undoEdit: () => void;
  changeText: (text: string) => void;
}

/** Edits a polygon that is held as text, one vertex a line, so that the map and the text field share one value. */
export function usePolygonEditor(
  text: string,
  onChange: (text: string) => void,
): PolygonEditorState {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [undoStack, setUndoStack] = useState<string[]>([]);
  const {vertices} = parseVertices(text);

  function changeText(nextText: string): void {
    setSelectedIndex(null);
    onChange(nextText);
  }

  function changeVertices(nextVertices: LatLng[]): void {
    setUndoStack([text, ...undoStack]);
    changeText(formatVertices(nextVertices));
  }

  function undoEdit(): void {
    const [previousText = text, ...olderTexts] = undoStack;
    setUndoStack(olderTexts);
    changeText(previousText);
  }

  return {
    vertices,
    selectedIndex,
    canUndo: undoStack.length > 0,
    toggleSelection: index =>
      setSelectedIndex(index === selectedIndex ? null : index),
    addVertex: point => changeVertices(insertVertex(vertices, point)),
    moveVertex: (movedIndex, point) =>
      changeVertices(
        vertices.map((vertex, index) =>
          index === movedIndex ? point : vertex,
        ),
      ),
    removeSelectedVertex: () =>
      changeVertices(
        vertices.filter((_vertex, index) => index !== selectedIndex),
      ),
    clearVertices: () => changeVertices([]),
    undoEdit,
    changeText,
  };
}
