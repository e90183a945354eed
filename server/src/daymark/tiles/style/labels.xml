<?xml version="1.0" encoding="utf-8"?>
<!--
  Symbols and labels, in order of precedence. Sizes are in points.

  Nothing is cut at the edge of a metatile:
  - A symbol is always drawn, so both metatiles draw their half. The import spaces symbols out.
  - A label has avoid-edges, and alternative positions that move it away from an edge.
  - A label layer has no buffer, so only the metatile that contains a point labels it.
-->
<Map srs="epsg:3857" buffer-size="0">
  <FontSet name="regular"><Font face-name="Fira Sans Regular" /><Font face-name="DejaVu Sans Book" /></FontSet>
  <FontSet name="italic"><Font face-name="Fira Sans Italic" /><Font face-name="DejaVu Sans Book" /></FontSet>
  <FontSet name="medium"><Font face-name="Fira Sans Medium" /><Font face-name="DejaVu Sans Book" /></FontSet>
  <FontSet name="semibold"><Font face-name="Fira Sans SemiBold" /><Font face-name="DejaVu Sans Bold" /></FontSet>

  <Style name="symbols">
    <Rule><MarkersSymbolizer file="symbols/[kind].svg" allow-overlap="true" /></Rule>
  </Style>

  <!-- Above the point, because routes end there and their pins would cover the name. -->
  <Style name="place-labels" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'city' or [kind] = 'town'</Filter>
      <TextSymbolizer fontset-name="semibold" size="11 + 5 * @line_scale" fill="#23262b" halo-fill="#fcfbf5d9" halo-radius="1.6"
        wrap-width="90" margin="3" avoid-edges="true" placement-type="simple" placements="N,S,C,E,W,SE,SW,NE,NW" dx="5" dy="max(3, min(13, 4 * @zoom - 37))">[label]</TextSymbolizer>
    </Rule>
    <Rule>
      <Filter>[kind] = 'village'</Filter>
      <TextSymbolizer fontset-name="medium" size="9.5 + 4.5 * @line_scale" fill="#2c3036" halo-fill="#fcfbf5d9" halo-radius="1.5"
        wrap-width="80" margin="6" avoid-edges="true" placement-type="simple" placements="N,S,C,E,W,SE,SW,NE,NW" dx="5" dy="max(3, min(13, 4 * @zoom - 37))">[label]</TextSymbolizer>
    </Rule>
    <Rule>
      <TextSymbolizer fontset-name="regular" size="9 + 3 * @line_scale" fill="#33373d" halo-fill="#fcfbf5d9" halo-radius="1.4"
        wrap-width="70" margin="8" avoid-edges="true" placement-type="simple" placements="N,S,C,E,W,SE,SW,NE,NW" dx="5" dy="max(3, min(13, 4 * @zoom - 37))">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Style name="summit-labels">
    <Rule>
      <TextSymbolizer fontset-name="italic" size="9.5 + 1.5 * @line_scale" fill="#4d3b2a" halo-fill="#fcfbf5d9" halo-radius="1.3"
        wrap-width="100" wrap-before="true" line-spacing="-1" margin="1" avoid-edges="true" placement-type="simple" placements="S,N,E,W,SE,SW,NE,NW" dx="8" dy="7">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Style name="hut-labels">
    <Rule>
      <Filter>[kind] = 'hut' and @zoom >= 13</Filter>
      <TextSymbolizer fontset-name="regular" size="10.5" fill="#7c2f29" halo-fill="#fcfbf5d9" halo-radius="1.3"
        wrap-width="90" wrap-before="true" line-spacing="-1" margin="1" avoid-edges="true" placement-type="simple" placements="S,N,E,W,SE,SW,NE,NW" dx="9" dy="9">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Style name="locality-labels" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'lake'</Filter>
      <TextSymbolizer fontset-name="italic" size="10.5" fill="#2f6c88" halo-fill="#fcfbf5d9" halo-radius="1.2"
        wrap-width="80" wrap-before="true" line-spacing="-1" margin="3" avoid-edges="true" placement-type="simple" placements="C,S,N,E,W,SE,SW,NE,NW" dx="5" dy="5">[label]</TextSymbolizer>
    </Rule>
    <Rule>
      <TextSymbolizer fontset-name="italic" size="10" fill="#4d524c" halo-fill="#fcfbf5d9" halo-radius="1.2"
        wrap-width="80" wrap-before="true" line-spacing="-1" margin="3" avoid-edges="true" placement-type="simple" placements="C,S,N,E,W,SE,SW,NE,NW" dx="5" dy="5">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Style name="waterway-labels">
    <Rule>
      <Filter>[label] != '' and (@zoom = 15 or (@zoom >= 13 and [kind] = 'river'))</Filter>
      <TextSymbolizer fontset-name="italic" size="10" fill="#2f6c88" halo-fill="#fcfbf5d9" halo-radius="1.1" placement="line" dy="6"
        simplify="14" simplify-algorithm="douglas-peucker" smooth="0.6" spacing="260" repeat-distance="200" max-char-angle-delta="18" margin="3" avoid-edges="true">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Style name="way-labels">
    <Rule>
      <Filter>@zoom = 15 and [label] != ''</Filter>
      <TextSymbolizer fontset-name="regular" size="9.5" fill="#4a4641" halo-fill="#fcfbf5d9" halo-radius="1.2" placement="line" dy="-7"
        simplify="10" simplify-algorithm="douglas-peucker" smooth="0.6" spacing="300" repeat-distance="220" max-char-angle-delta="18" margin="5" avoid-edges="true">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Style name="contour-labels">
    <Rule>
      <Filter>[kind] = 'index' and @zoom >= 12</Filter>
      <TextSymbolizer fontset-name="italic" size="9" fill="#765730" halo-fill="#f7f7eba6" halo-radius="1" halo-rasterizer="fast" placement="line"
        spacing="300" repeat-distance="180" max-char-angle-delta="15" margin="14" avoid-edges="true">[label]</TextSymbolizer>
    </Rule>
  </Style>

  <Layer name="summits.symbols" buffer-size="20"><StyleName>symbols</StyleName></Layer>
  <Layer name="amenities.symbols" buffer-size="20"><StyleName>symbols</StyleName></Layer>
  <Layer name="places.labels"><StyleName>place-labels</StyleName></Layer>
  <Layer name="summits.labels"><StyleName>summit-labels</StyleName></Layer>
  <Layer name="amenities.labels"><StyleName>hut-labels</StyleName></Layer>
  <Layer name="localities.labels"><StyleName>locality-labels</StyleName></Layer>
  <Layer name="waterways.labels"><StyleName>waterway-labels</StyleName></Layer>
  <Layer name="trails.labels"><StyleName>way-labels</StyleName></Layer>
  <Layer name="roads.labels"><StyleName>way-labels</StyleName></Layer>
  <Layer name="contours.labels"><StyleName>contour-labels</StyleName></Layer>
</Map>
