import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Lanes } from '../../../components/index.js';
import {
  formatDate,
  formatDuration,
  formatPace,
  formatRunDistance,
  getSplitRows,
} from '../../../format/index.js';
import { lightColors } from '../../../theme/index.js';
import { CardText } from './CardText.js';
import { CARD_MARGIN, CARD_WIDTH } from './layout.js';
import { SplitGrid } from './SplitGrid.js';

function CardFigure({ label, value, unit, size, scale }) {
  return (
    <View>
      {label && (
        <CardText variant="label" size={24 * scale} isSecondary>
          {label}
        </CardText>
      )}
      <View style={[styles.baselineRow, { gap: 10 * scale }]}>
        <CardText variant={label ? 'figure' : 'display'} size={size * scale}>
          {value}
        </CardText>
        {unit && (
          <CardText variant="item" size={(20 + size / 7) * scale} isSecondary>
            {unit}
          </CardText>
        )}
      </View>
    </View>
  );
}

/** The shared image, laid out off screen at `size` points. `ref` is the view to capture. */
export const ShareCard = memo(function ShareCard({ run, size, ref }) {
  const { t } = useTranslation();
  const { rows } = getSplitRows(run);
  const scale = size.width / CARD_WIDTH;
  const margin = CARD_MARGIN * scale;
  return (
    <View aria-hidden style={[styles.offscreen, { left: -2 * size.width }]}>
      <View ref={ref} testID="share-card" collapsable={false} style={[styles.card, size]}>
        <View style={[styles.heading, { paddingLeft: margin }]}>
          <View style={[styles.totals, { paddingTop: 48 * scale }]}>
            <CardText variant="label" size={28 * scale} isSecondary>
              {formatDate(run.startedAt, 'full')}
            </CardText>
            <CardFigure
              value={formatRunDistance(run.distanceM)}
              unit={t('units.km')}
              size={240}
              scale={scale}
            />
            <View style={[styles.baselineRow, { gap: 80 * scale }]}>
              <CardFigure
                label={t('summary.shareTime')}
                value={formatDuration(run.movingSeconds)}
                size={96}
                scale={scale}
              />
              <CardFigure
                label={t('summary.averagePace')}
                value={formatPace(run.avgPaceSecPerKm)}
                unit={t('units.perKm')}
                size={96}
                scale={scale}
              />
            </View>
          </View>
          <Lanes scale={2 * scale} />
        </View>
        <View style={{ paddingHorizontal: margin, paddingBottom: 52 * scale, gap: 28 * scale }}>
          {rows.length > 0 && <SplitGrid rows={rows} scale={scale} />}
          <CardText variant="display" size={52 * scale}>
            {t('common.appName')}
          </CardText>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', bottom: 0 },
  card: { overflow: 'hidden', backgroundColor: lightColors.heroBackground },
  heading: { flex: 1, flexDirection: 'row' },
  totals: { justifyContent: 'center' },
  baselineRow: { flexDirection: 'row', alignItems: 'baseline' },
});
