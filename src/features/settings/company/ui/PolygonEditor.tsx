import type {Zone} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MapComponents} from '@/shared/device/map';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useDevice} from '@/shared/services/AppServices';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {FieldError} from '@/shared/ui/Field';
import {Column, Row} from '@/shared/ui/layout';
import {TextField} from '@/shared/ui/TextField';
import {
  usePolygonEditor,
  type PolygonEditorState,
} from '../model/usePolygonEditor';
import {ZoneMap} from './ZoneMap';

interface PolygonEditorProps {
  /** One `lat, lng` line per vertex. */
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
  otherZones: Zone[];
}

function VertexMarkers({
  map,
  editor,
}: {
  map: MapComponents;
  editor: PolygonEditorState;
}): ReactElement[] {
  const {t} = useTranslation();
  const styles = useStyles();
  return editor.vertices.map((vertex, index) => {
    const isSelected = index === editor.selectedIndex;
    return (
      <map.Marker
        key={`${index}-${isSelected}`}
        point={vertex}
        zIndex={1}
        accessibilityLabel={t('polygonEditor.corner', {number: index + 1})}
        onPress={() => editor.toggleSelection(index)}
        onDragEnd={point => editor.moveVertex(index, point)}>
        <View collapsable={false} style={styles.touchTarget}>
          <View style={[styles.vertex, isSelected && styles.selected]} />
        </View>
      </map.Marker>
    );
  });
}

function EditorToolbar({editor}: {editor: PolygonEditorState}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      <Button
        fill
        variant="outline"
        icon="undo"
        label={t('common.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      {editor.selectedIndex === null ? (
        <Button
          fill
          variant="outline"
          icon="eraser"
          label={t('polygonEditor.clear')}
          disabled={editor.vertices.length === 0}
          onPress={editor.clearVertices}
        />
      ) : (
        <Button
          fill
          variant="soft"
          icon="map-marker-remove-outline"
          label={t('polygonEditor.removeCorner')}
          onPress={editor.removeSelectedVertex}
        />
      )}
    </Row>
  );
}

/** Edits a polygon on the map, or as a list of coordinates, which also works without a map provider. */
export function PolygonEditor({
  value,
  onChange,
  error,
  otherZones,
}: PolygonEditorProps): ReactElement {
  const {t} = useTranslation();
  const {map} = useDevice();
  const editor = usePolygonEditor(value, onChange);
  const textField = useDisclosure();

  return (
    <Column gap="sm">
      <AppText size="small" color="muted">
        {t(map ? 'polygonEditor.mapHint' : 'polygonEditor.noMapHint')}
      </AppText>
      {map && (
        <>
          <ZoneMap
            vertices={editor.vertices}
            otherZones={otherZones}
            onPress={editor.addVertex}>
            <VertexMarkers map={map} editor={editor} />
          </ZoneMap>
          {error && !textField.isOpen ? <FieldError message={error} /> : null}
          <EditorToolbar editor={editor} />
        </>
      )}
      {map && !textField.isOpen ? (
        <Button
          variant="text"
          icon="format-list-numbered"
          label={t('polygonEditor.editAsText')}
          onPress={textField.open}
        />
      ) : (
        <TextField
          label={t('polygonEditor.corners')}
          hint={t('polygonEditor.cornersHint')}
          error={error}
          value={value}
          onChangeText={editor.changeText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
      )}
    </Column>
  );
}

const useStyles = createStyleHook(palette => ({
  touchTarget: {padding: SPACING.md},
  vertex: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: palette.brand,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  selected: {width: 28, height: 28, backgroundColor: palette.accent},
}));
