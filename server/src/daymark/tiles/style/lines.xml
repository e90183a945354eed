<?xml version="1.0" encoding="utf-8"?>
<!--
  Contours, water, buildings and ways. Widths are in points; @line_scale is 1 at zoom 15.
  The app draws the route in saturated blue and the traveller in orange, so neither appears here.
  Dashed lines are never clipped, which keeps their phase continuous across tiles.
-->
<Map srs="epsg:3857" buffer-size="8">
  <Style name="contours" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'index'</Filter>
      <LineSymbolizer stroke="#94744a" stroke-opacity="0.55" stroke-width="0.7" clip="true" rasterizer="fast" />
    </Rule>
    <Rule>
      <LineSymbolizer stroke="#94744a" stroke-opacity="0.3" stroke-width="0.45" clip="true" rasterizer="fast" />
    </Rule>
  </Style>

  <Style name="cliffs">
    <Rule>
      <LineSymbolizer stroke="#7d7770" stroke-width="0.6" />
      <LineSymbolizer stroke="#7d7770" stroke-width="2" stroke-dasharray="0.6,2.4" offset="1" />
    </Rule>
  </Style>

  <Style name="waterways" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'river'</Filter>
      <LineSymbolizer stroke="#74b2cc" stroke-width="0.4 + 2.2 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
    <Rule>
      <LineSymbolizer stroke="#74b2cc" stroke-width="0.2 + 0.9 * @line_scale" />
    </Rule>
  </Style>

  <!-- The fill is drawn over the shoreline, which hides the edges between subdivided polygons. -->
  <Style name="shorelines">
    <Rule><LineSymbolizer stroke="#74b2cc" stroke-width="0.6 + @line_scale" stroke-linejoin="round" /></Rule>
  </Style>
  <Style name="water">
    <Rule>
      <PolygonSymbolizer fill="#a9d3e3" gamma="0" />
      <LineSymbolizer stroke="#a9d3e3" stroke-width="0.4" stroke-linejoin="round" />
    </Rule>
  </Style>

  <Style name="borders">
    <Rule>
      <LineSymbolizer stroke="#9b7fa6" stroke-opacity="0.25" stroke-width="2 + 3 * @line_scale" stroke-linejoin="round" clip="true" />
      <LineSymbolizer stroke="#8a6f96" stroke-width="0.6" clip="true" />
    </Rule>
  </Style>

  <Style name="buildings">
    <Rule><PolygonSymbolizer fill="#b3a89f" /></Rule>
  </Style>

  <Style name="trail-casings">
    <Rule>
      <Filter>@zoom >= 14</Filter>
      <LineSymbolizer stroke="#ffffff" stroke-opacity="0.45" stroke-width="2.8 * @line_scale" stroke-linejoin="round" clip="true" />
    </Rule>
  </Style>
  <Style name="trails" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'track'</Filter>
      <LineSymbolizer stroke="#77624a" stroke-width="0.1 + 1.3 * @line_scale" stroke-dasharray="7,2" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'cycleway'</Filter>
      <LineSymbolizer stroke="#93539b" stroke-width="0.1 + 1.3 * @line_scale" stroke-dasharray="5,1.5" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'alpine_path'</Filter>
      <LineSymbolizer stroke="#a5463c" stroke-width="0.5 + 1.1 * @line_scale" stroke-dasharray="0.1,3" stroke-linecap="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'footway'</Filter>
      <LineSymbolizer stroke="#a5463c" stroke-width="0.8 * @line_scale" stroke-dasharray="2,1.5" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <LineSymbolizer stroke="#a5463c" stroke-width="0.15 + 1.05 * @line_scale" stroke-dasharray="3.5,2" stroke-linejoin="round" />
    </Rule>
  </Style>

  <Style name="road-casings" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'trunk'</Filter>
      <LineSymbolizer stroke="#a8925c" stroke-width="1.1 + 5.6 * @line_scale" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'primary'</Filter>
      <LineSymbolizer stroke="#a8925c" stroke-width="1 + 5 * @line_scale" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'secondary'</Filter>
      <LineSymbolizer stroke="#a39a72" stroke-width="0.9 + 4 * @line_scale" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'tertiary'</Filter>
      <LineSymbolizer stroke="#98948a" stroke-width="0.9 + 3.5 * @line_scale" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'minor'</Filter>
      <LineSymbolizer stroke="#a19d94" stroke-width="0.8 + 2.6 * @line_scale" stroke-linejoin="round" />
    </Rule>
    <Rule>
      <LineSymbolizer stroke="#a19d94" stroke-width="0.7 + 1.5 * @line_scale" stroke-linejoin="round" />
    </Rule>
  </Style>
  <Style name="roads" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'trunk'</Filter>
      <LineSymbolizer stroke="#f2de92" stroke-width="5.6 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'primary'</Filter>
      <LineSymbolizer stroke="#f8eaac" stroke-width="5 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'secondary'</Filter>
      <LineSymbolizer stroke="#fdf7cd" stroke-width="4 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'tertiary'</Filter>
      <LineSymbolizer stroke="#ffffff" stroke-width="3.5 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'minor'</Filter>
      <LineSymbolizer stroke="#ffffff" stroke-width="2.6 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
    <Rule>
      <LineSymbolizer stroke="#ffffff" stroke-width="1.5 * @line_scale" stroke-linejoin="round" stroke-linecap="round" />
    </Rule>
  </Style>

  <Style name="transport" filter-mode="first">
    <Rule>
      <Filter>[kind] = 'railway'</Filter>
      <LineSymbolizer stroke="#5f6166" stroke-width="0.8 + 1.8 * @line_scale" stroke-linejoin="round" />
      <LineSymbolizer stroke="#ffffff" stroke-width="1.4 * @line_scale" stroke-dasharray="6,6" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'lift'</Filter>
      <LineSymbolizer stroke="#6d6f75" stroke-width="0.5" />
      <LineSymbolizer stroke="#6d6f75" stroke-width="1.5 + 2 * @line_scale" stroke-dasharray="0.6,14" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'ferry'</Filter>
      <LineSymbolizer stroke="#4f8ca6" stroke-width="0.7" stroke-dasharray="5,4" />
    </Rule>
    <Rule>
      <Filter>[kind] = 'tunnel'</Filter>
      <LineSymbolizer stroke="#7f7b72" stroke-opacity="0.45" stroke-width="0.5 + 2 * @line_scale" stroke-dasharray="4,2.5" />
    </Rule>
  </Style>

  <Layer name="contours"><StyleName>contours</StyleName></Layer>
  <Layer name="cliffs"><StyleName>cliffs</StyleName></Layer>
  <Layer name="waterways"><StyleName>waterways</StyleName></Layer>
  <Layer name="water"><StyleName>shorelines</StyleName><StyleName>water</StyleName></Layer>
  <Layer name="borders"><StyleName>borders</StyleName></Layer>
  <Layer name="buildings"><StyleName>buildings</StyleName></Layer>
  <Layer name="trails"><StyleName>trail-casings</StyleName><StyleName>trails</StyleName></Layer>
  <Layer name="roads"><StyleName>road-casings</StyleName><StyleName>roads</StyleName></Layer>
  <Layer name="transport"><StyleName>transport</StyleName></Layer>
</Map>
