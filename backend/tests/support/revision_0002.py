"""Rows as the schema of revision 0002 stores them, for tests of the later migrations."""

INSERT_USER = "INSERT INTO users VALUES (:owner_id, '+12122000000', NULL, false, now())"
INSERT_PROJECT = """
    INSERT INTO projects (
        id, owner_id, name, notes, status, current_step, lights_on, ceiling_upload_id, cabin_width_mm,
        cabin_depth_mm, cabin_height_mm, door_width_mm, door_height_mm, handrail_style, mirror_style,
        control_panel_side, color_temperature_kelvin, created_at, updated_at, group_timestamps,
        clamped_edit_hashes
    ) VALUES (
        :project_id, :owner_id, 'Lobby A', '', 'DRAFT', 3, true, :selected_id, 1100, 1400, 2300, 900, 2000,
        'ROUND', 'HALF', 'LEFT', 4000, '2025-01-01', '2025-01-01', '{}', '[]'
    )
"""
