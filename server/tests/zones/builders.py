def create_ring(west, south, east, north):
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


def create_polygon(*rings):
    return {"type": "Polygon", "coordinates": list(rings)}


def create_box(west=0, south=0, east=1, north=1):
    return create_polygon(create_ring(west, south, east, north))


def create_feature(geometry, name="Reserve", **properties):
    return {"type": "Feature", "properties": {"name": name, **properties}, "geometry": geometry}


def create_collection(*features):
    return {"type": "FeatureCollection", "features": list(features)}


def declare_crs(document, name):
    return {**document, "crs": {"type": "name", "properties": {"name": name}}}


POINT = {"type": "Point", "coordinates": [114.3, 22.4]}
