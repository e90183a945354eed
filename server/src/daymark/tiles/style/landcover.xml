<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn first. The hillshade is applied over it, followed by lines.xml and labels.xml. -->
<Map srs="epsg:3857" background-color="#f7f5ea" buffer-size="2">
  <Style name="landcover" filter-mode="first">
    <Rule><Filter>[kind] = 'forest'</Filter><PolygonSymbolizer fill="#cbe3b3" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'scrub'</Filter><PolygonSymbolizer fill="#dfe9c3" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'grass'</Filter><PolygonSymbolizer fill="#ebf2d3" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'farmland'</Filter><PolygonSymbolizer fill="#f4f2d6" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'rock'</Filter><PolygonSymbolizer fill="#e9e5dc" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'scree'</Filter><PolygonSymbolizer fill="#f1eee6" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'sand'</Filter><PolygonSymbolizer fill="#f7eecb" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'glacier'</Filter><PolygonSymbolizer fill="#f0f9fc" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'wetland'</Filter><PolygonSymbolizer fill="#dcede0" gamma="0.5" /></Rule>
    <Rule><Filter>[kind] = 'urban'</Filter><PolygonSymbolizer fill="#f1e8e0" gamma="0.5" /></Rule>
  </Style>

  <Style name="textures" filter-mode="first">
    <Rule>
      <Filter>@zoom >= 14 and ([kind] = 'scree' or [kind] = 'rock' or [kind] = 'scrub' or [kind] = 'wetland')</Filter>
      <PolygonPatternSymbolizer file="symbols/[kind].svg" alignment="global" />
    </Rule>
  </Style>

  <Layer name="landcover"><StyleName>landcover</StyleName><StyleName>textures</StyleName></Layer>
</Map>
